.shell {
  display: flex;
  flex: 1;
  gap: 28px;
  align-items: center;
  justify-content: safe center;
  min-height: 0;
  padding: 16px 24px;
  overflow-x: auto;
  background: #ece8e3;
}
.device {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100% - 20px);
  overflow: hidden;
  border: 10px solid #1c1512;
  border-radius: 52px;
  background: #fff;
  box-shadow: 0 16px 48px rgb(43 29 22 / 25%);
}
.device.tablet {
  width: 1024px;
  border-radius: 32px;
}
.device iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.device.phone::before,
.device::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  background: #1c1512;
  pointer-events: none;
}
.device.phone::before {
  top: 10px;
  width: 104px;
  height: 28px;
}
.device::after {
  bottom: 8px;
  width: 128px;
  height: 5px;
}

.shell aside {
  display: grid;
  flex: 0 1 820px;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 350px), 1fr));
  column-gap: 8px;
  min-width: 320px;
  max-height: 100%;
  overflow-y: auto;
  font-size: 14px;
  scrollbar-width: thin;
}
.shell h1 {
  grid-column: 1 / -1;
  margin: 0 0 12px;
  font-size: 20px;
}
.shell h2 {
  width: 100%;
  margin: 0 0 2px;
  font-size: 14px;
}
.shell section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-bottom: 8px;
  padding: 12px 14px;
  border-radius: 16px;
  background: #fff;
}
.shell section > button,
.options button {
  padding: 7px 9px;
  border: 1px solid #ddd;
  border-radius: 10px;
  background: #fff;
  cursor: pointer;
}
.shell aside button:hover {
  background: #fff3eb;
}
.options {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
  width: 100%;
}
.options span {
  width: 60px;
  color: #666;
}
.options button {
  flex: 1;
  text-transform: capitalize;
}
.shell .options button[aria-pressed='true'] {
  border-color: #ff8a3c;
  background: #ff8a3c;
  font-weight: 500;
}
.messages {
  width: 100%;
  max-height: 170px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.messages > * {
  display: block;
  width: 100%;
  padding: 6px 0;
  border: 0;
  border-top: 1px solid #eee;
  background: none;
  text-align: left;
}
.messages button {
  cursor: pointer;
}
.messages small {
  display: block;
  color: #666;
}
.shell .system-sheet iframe {
  height: 80vh;
}
