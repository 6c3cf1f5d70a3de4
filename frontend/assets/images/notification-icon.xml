<!-- The mark's two bubbles for Android's status bar, which keeps only their opacity. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="72"
  android:viewportHeight="72">
  <group android:translateX="4" android:translateY="8">
    <path
      android:fillColor="#FFFFFF"
      android:fillAlpha="0.55"
      android:pathData="M14 0h14a14 14 0 0 1 14 14v6a14 14 0 0 1 -14 14H12L0 44V14A14 14 0 0 1 14 0z" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M36 12h14a14 14 0 0 1 14 14v30L52 46H36a14 14 0 0 1 -14 -14v-6a14 14 0 0 1 14 -14z" />
  </group>
</vector>
