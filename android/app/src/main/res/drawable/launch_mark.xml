<!-- Drawn by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path android:fillColor="#B05500" android:fillType="evenOdd" android:pathData="M22 0h52a22 22 0 0 1 22 22v52a22 22 0 0 1 -22 22h-52a22 22 0 0 1 -22 -22v-52a22 22 0 0 1 22 -22z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M17 27c11-3 21-2 29 4v43c-8-5-18-6-29-4z" />
        <path android:fillColor="#E5952A" android:fillType="evenOdd" android:pathData="M79 27c-11-3-21-2-29 4v43c8-5 18-6 29-4z" />
        <path android:fillColor="#B05500" android:fillType="evenOdd" android:pathData="M29.5 41h4v6h6v4h-6v6h-4v-6h-6v-4h6z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M56.5 43h16v4h-16zM56.5 51h16v4h-16z" />
    </group>
</vector>
