<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="@color/sky"
        android:startColor="@android:color/white" />
</shape>
