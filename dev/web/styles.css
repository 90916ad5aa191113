@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/700.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  font-family: Roboto, sans-serif;
  color: #2b1d16;
}
#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
#root:empty::before {
  content: 'Loading…';
  margin: auto;
  color: #666;
}
button,
input {
  font: inherit;
  color: inherit;
}
* {
  scrollbar-width: none;
}

.system-sheet {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  align-items: flex-end;
  justify-content: center;
  background: rgb(20 12 8 / 50%);
}
.system-sheet > div {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 600px;
  max-height: 92%;
  overflow: auto;
  border-radius: 32px 32px 0 0;
  background: #fff;
}
.system-sheet header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 10px 12px 6px 24px;
  border-bottom: 1px solid #eee;
  font-weight: 500;
}
.system-sheet header button {
  padding: 12px;
  border: 0;
  background: none;
  color: #b84a00;
  cursor: pointer;
}
.system-sheet iframe {
  height: 520px;
  border: 0;
}
.system-sheet form {
  display: grid;
  gap: 16px;
  padding: 24px 24px 40px;
}
.system-sheet form > * {
  box-sizing: border-box;
  height: 52px;
  padding: 0 16px;
  border: 1px solid #cfcfcf;
  border-radius: 14px;
}
.system-sheet form > button {
  border: 0;
  background: #ff8a3c;
  font-weight: 700;
}

/* A covered screen keeps its layout, as on a phone. With no size, a virtualized list would mount every row. */
#root div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
