<!-- Drawn by dev/draw-icons.ts -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="96" android:viewportHeight="96">
  <group android:pivotX="48" android:pivotY="48" android:scaleX="1.4" android:scaleY="1.4">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M17 28a4 4 0 0 1 4.8-3.9L45 29v45l-24.8-5.2A4 4 0 0 1 17 64.9ZM79 28a4 4 0 0 0-4.8-3.9L49 29v45l26.8-5.2A4 4 0 0 0 79 64.9ZM55 38l18-3.5v4.5l-18 3.5ZM55 47.5l18-3.5v4.5L55 52ZM55 57l11-2.1v4.5l-11 2.1Z" />
  </group>
</vector>
