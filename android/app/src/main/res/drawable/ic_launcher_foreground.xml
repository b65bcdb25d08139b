<!-- Drawn by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="148"
    android:viewportHeight="148">
    <group android:translateX="26" android:translateY="26">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M17 27c11-3 21-2 29 4v43c-8-5-18-6-29-4z" />
        <path android:fillColor="#E5952A" android:fillType="evenOdd" android:pathData="M79 27c-11-3-21-2-29 4v43c8-5 18-6 29-4z" />
        <path android:fillColor="#B05500" android:fillType="evenOdd" android:pathData="M29.5 41h4v6h6v4h-6v6h-4v-6h-6v-4h6z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M56.5 43h16v4h-16zM56.5 51h16v4h-16z" />
    </group>
</vector>
