html {
  color-scheme: light dark;
  background: light-dark(#f4f7f8, #0e191d);
}
html,
body,
#root {
  height: 100%;
}
body {
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}
:focus-visible {
  outline: 2px solid light-dark(#005f73, #8ad3e3);
  outline-offset: 2px;
}
/* A heading takes focus only so that a screen reader starts there. */
:is(h1, h2):focus-visible {
  outline: none;
}
