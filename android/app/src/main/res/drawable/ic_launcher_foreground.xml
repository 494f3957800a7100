<!-- The shapes of src/components/BrandMark, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.65"
        android:scaleY="1.65"
        android:translateX="28.75"
        android:translateY="27.6">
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
