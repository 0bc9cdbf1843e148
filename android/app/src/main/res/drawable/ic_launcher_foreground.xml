<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group
        android:translateX="14"
        android:translateY="14">
        <path
            android:pathData="M14,11.5h8.5a12.5,12.5 0 0 1 0,25H14z"
            android:strokeColor="#04231A"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M20,24a3.5,3.5 0 1 0 7,0a3.5,3.5 0 1 0 -7,0z" />
    </group>
</vector>
