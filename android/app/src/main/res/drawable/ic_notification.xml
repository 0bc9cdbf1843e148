<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="34"
    android:viewportHeight="34">
    <group
        android:translateX="-7"
        android:translateY="-7">
        <path
            android:pathData="M14,11.5h8.5a12.5,12.5 0 0 1 0,25H14z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M20,24a3.5,3.5 0 1 0 7,0a3.5,3.5 0 1 0 -7,0z" />
    </group>
</vector>
