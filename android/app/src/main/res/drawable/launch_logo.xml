<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="48"
        android:translateY="48">
        <path
            android:fillColor="@color/logo_background"
            android:pathData="M13,0h22a13,13 0 0 1 13,13v22a13,13 0 0 1 -13,13H13A13,13 0 0 1 0,35V13A13,13 0 0 1 13,0z" />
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
