<!-- Generated from src/assets/icon.svg by `npm run assets:generate`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="1.45" android:scaleY="1.45">
        <path android:fillColor="#FFFFFF" android:pathData="M383 233 A27 27 0 0 1 435 246 L305 776 A52 52 0 0 1 205 751 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M641 233 A27 27 0 0 0 589 246 L719 776 A52 52 0 0 0 819 751 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M497 232 A15 15 0 0 1 527 232 L530 306 A18 18 0 0 1 494 306 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M491 398 A21 21 0 0 1 533 398 L537 508 A25 25 0 0 1 487 508 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M483 624 A29 29 0 0 1 541 624 L547 780 A35 35 0 0 1 477 780 Z" />
    </group>
</vector>
