<!-- The shapes of src/components/BrandMark at 96 dp, on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="3"
        android:scaleY="3"
        android:translateX="96"
        android:translateY="96">
        <path
            android:pathData="M13,5 L7,27"
            android:strokeColor="@color/progress"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M20,15 L16.7,27"
            android:strokeColor="@color/text"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:fillColor="@color/gold"
            android:pathData="M18.7,6.2 a3.7,3.7 0 1,0 7.4,0 a3.7,3.7 0 1,0 -7.4,0 Z" />
    </group>
</vector>
