<!-- Written by scripts/generateAppIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path android:fillColor="#ffffff" android:pathData="M29 16H36Q38 16 38 18V24H44.5V18Q44.5 16 46.5 16H53.5Q55.5 16 55.5 18V24H62V18Q62 16 64 16H71Q73 16 73 18V30Q73 32 71.5 33.2L66.5 37.5L69.5 72H30.5L33.5 37.5L28.5 33.2Q27 32 27 30V18Q27 16 29 16ZM50 40A13 13 0 0 0 50 66A13 13 0 0 0 50 40ZM27 75H73Q77 75 77 79V82Q77 84 75 84H25Q23 84 23 82V79Q23 75 27 75ZM42.6 60.4L47.1 50.1L52.9 55.9Z" />
        <path android:fillColor="#3ecf6e" android:pathData="M57.4 45.6L52.9 55.9L47.1 50.1Z" />
    </group>
</vector>
