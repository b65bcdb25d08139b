<!-- Drawn by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="32" android:translateY="32">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M17 27c11-3 21-2 29 4v43c-8-5-18-6-29-4zM79 27c-11-3-21-2-29 4v43c8-5 18-6 29-4zM29.5 41h4v6h6v4h-6v6h-4v-6h-6v-4h6zM56.5 43h16v4h-16zM56.5 51h16v4h-16z" />
    </group>
</vector>
