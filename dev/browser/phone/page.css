html,
body,
#phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #040507;
  color-scheme: dark;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

/* Phones draw no scroll bars that take up room. */
* {
  scrollbar-width: none;
}
