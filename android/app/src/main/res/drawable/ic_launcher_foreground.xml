<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M32 19V9l9 3 -9 3"
            android:fillColor="#2A1405"
            android:strokeColor="#2A1405"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
        <path
            android:pathData="M16 35h32v17H39q -6 -4 -7 -11q -1 7 -7 11h -9z"
            android:fillColor="#2A1405" />
        <path
            android:pathData="M32 17q7 10 20 15a5 5 0 0 1 -10 1a5 5 0 0 1 -10 0a5 5 0 0 1 -10 0a5 5 0 0 1 -10 -1q13 -5 20 -15z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>
