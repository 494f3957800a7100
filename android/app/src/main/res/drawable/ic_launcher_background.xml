<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="@color/screen"
        android:startColor="#2B0709" />
</shape>
