<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- CAT_MARK_PATH of src/theme/catMark.ts, with the separators that Android's parser needs. -->
    <string name="cat_mark_path" translatable="false">M 6.4 7.3 c 0.1 -1.5 1.7 -2.3 3 -1.4 l 8.3 5.9 a 24 24 0 0 1 12.6 0 l 8.3 -5.9 c 1.3 -0.9 2.9 -0.1 3 1.4 l 0.9 14.9 c 0.6 1.6 1 3.4 1 5.3 C 43.5 37 35 42.5 24 42.5 S 4.5 37 4.5 27.5 c 0 -1.9 0.4 -3.7 1 -5.3 z M 16.2 22.2 a 2.5 3.7 0 1 0 0 7.4 2.5 3.7 0 1 0 0 -7.4 z M 31.8 22.2 a 2.5 3.7 0 1 0 0 7.4 2.5 3.7 0 1 0 0 -7.4 z M 22.1 31.3 h 3.8 c 0.7 0 1 0.8 0.6 1.3 l -1.9 2 a 0.8 0.8 0 0 1 -1.2 0 l -1.9 -2 c -0.4 -0.5 -0.1 -1.3 0.6 -1.3 z</string>
</resources>
