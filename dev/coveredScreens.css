/* On a phone a covered screen keeps its layout. In a browser react-native-screens gives it
   `display: none`, under which FlashList measures every row as 0 high and mounts hundreds. */
#root div[style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
}

/* On a phone an unfocused tab is detached. In a browser it only moves behind the focused tab, where
   its controls would still take keyboard focus. */
#root div[style*='z-index: -1']:has(> [aria-hidden='true']) {
  visibility: hidden;
}

/* A hidden layer of My contacts is only transparent. In a browser it would still take keyboard focus. */
#root [data-testid='list-layer'][aria-hidden='true'] {
  visibility: hidden;
}
