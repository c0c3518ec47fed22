<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="1536"
  android:viewportHeight="1536">
  <group android:translateX="256" android:translateY="256">
    <path
      android:fillColor="#ffffff"
      android:pathData="M192,404 a22,22 0 0 1 37.6,-15.6 L453,611.8 a83.4,83.4 0 0 0 118,0 l223.4,-223.4 A22,22 0 0 1 832,404 v308 a72,72 0 0 1 -72,72 H264 a72,72 0 0 1 -72,-72 Z" />
    <path
      android:pathData="M376,400 l136,136 l264,-264"
      android:strokeColor="#fcd34d"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="92" />
  </group>
</vector>
