<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="14" android:translateY="14">
        <path android:fillColor="#FFFFFF" android:pathData="M2,17.5a3.5,3.5 0,1 0,7 0a3.5,3.5 0,1 0,-7 0Z" />
        <path
            android:pathData="M6,17.5C14,17.5 9,6.5 15.5,6.5M15.5,6.5a2.9,2.9 0,1 0,5.8 0a2.9,2.9 0,1 0,-5.8 0Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="2.2" />
    </group>
</vector>
