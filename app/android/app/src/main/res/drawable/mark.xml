<!-- Drawn by scripts/drawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54,26 A28,28 0 1 1 32.5,36"
        android:strokeColor="#FF8C00"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <path
        android:pathData="M56,36.4 a2,2 0 1 1 0,4 a2,2 0 1 1 0,-4"
        android:strokeColor="#133E87"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.2" />
    <path
        android:pathData="M54.6,47 L53,56"
        android:strokeColor="#133E87"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="6.4" />
    <path
        android:pathData="M44.5,55 L47.5,48.8 L54.6,46 L59,52 L64.5,54"
        android:strokeColor="#133E87"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.4" />
    <path
        android:pathData="M45,70 L50,64 L52.6,56 L58.4,62.4 L60.6,70.4"
        android:strokeColor="#133E87"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4.2" />
</vector>
