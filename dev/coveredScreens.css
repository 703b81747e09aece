/* On a phone a covered screen keeps its layout. In a browser react-native-screens gives it
   `display: none`, under which FlashList measures every row as 0 high and mounts hundreds. */
#root div[style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
}
