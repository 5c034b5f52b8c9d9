@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* The picker is a plain element, which the scaled Text does not reach. */
#root select {
  zoom: var(--text-scale);
  min-height: calc(56px / var(--text-scale));
}
