html {
  color-scheme: light dark;
  font:
    16px/1.5 system-ui,
    sans-serif;
  color: light-dark(#1a2b32, #e8f1f3);
  background: light-dark(#f4f7f8, #0e191d);
}
body {
  max-width: 1000px;
  margin: auto;
  padding: 20px;
}
header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  margin: 12px 0;
}
.row:empty {
  display: none;
}
code {
  padding: 2px 6px;
  border-radius: 6px;
  white-space: nowrap;
  user-select: all;
  background: #8882;
}
h1 {
  flex: 1;
  margin: 0;
  font-size: 24px;
  line-height: 1.2;
}
h2 {
  margin: 0;
  font-size: 18px;
}
p {
  margin: 4px 0;
  color: light-dark(#5c6b73, #9fb3ba);
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr));
  gap: 16px;
  margin-top: 24px;
}
section {
  padding: 20px;
  border-radius: 16px;
  background: light-dark(#fff, #16252b);
  box-shadow: 0 1px 4px #0001;
}
.across,
#failure {
  grid-column: 1 / -1;
}
#failure {
  color: light-dark(#c62828, #ff8a80);
}
button,
.button,
input {
  padding: 10px 16px;
  border: 0;
  border-radius: 12px;
  font: inherit;
}
input {
  outline: 1.5px solid #79909c;
}
button,
.button {
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  color: light-dark(#fff, #0e191d);
  background: light-dark(#27798d, #5dbcd2);
}
.quiet {
  color: light-dark(#005f73, #8ad3e3);
  background: light-dark(#e8f7fa, #123640);
}
details {
  padding: 10px 0;
  border-top: 1px solid #8883;
}
summary {
  cursor: pointer;
  overflow-wrap: anywhere;
}
pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
