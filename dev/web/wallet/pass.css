.pass-viewer {
  display: flex;
  flex-direction: column;
  min-height: 0;
  background: #f2f2f7;
}
.pass-content {
  display: grid;
  grid-template-columns: minmax(0, 358px);
  gap: 8px;
  justify-content: center;
  padding: 16px;
  overflow-y: auto;
}
.pass-viewer :is(dl, dd) {
  margin: 0;
}
.pass-front {
  display: flex;
  flex-direction: column;
  gap: 14px;
  box-sizing: border-box;
  min-height: 490px;
  padding: 16px;
  border-radius: 12px;
  mask: radial-gradient(circle at 50% -32px, transparent 44px, #000 45px);
}
.pass-front dl {
  display: flex;
  gap: 16px;
  justify-content: space-between;
}
.pass-front dl > div {
  min-width: 0;
}
.pass-front dl > div + div {
  flex-shrink: 0;
  max-width: 45%;
  text-align: right;
}
.pass-front dt {
  color: var(--label-color);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.4px;
}
.pass-front :is(dd, strong) {
  overflow: hidden;
  font-size: min(17px, 4.4vw);
  line-height: 1.3;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.pass-header {
  display: flex;
  gap: 10px;
  align-items: center;
  margin-bottom: 4px;
}
.pass-header img {
  height: 32px;
}
.pass-header strong {
  flex: 1;
  font-size: 16px;
  font-weight: 500;
}
.pass-header dl {
  flex-shrink: 0;
  text-align: right;
}
.pass-summary {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 90px;
  gap: 12px;
}
.pass-summary img {
  width: 90px;
}
.pass-front .pass-primary {
  margin-bottom: 12px;
}
.pass-front .pass-primary dd {
  display: -webkit-box;
  font-size: 20px;
  font-weight: 500;
  white-space: normal;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.pass-front figure {
  margin: auto auto 0;
  padding: 0 0 6px;
  overflow: hidden;
  border-radius: 6px;
  background: #fff;
  color: #000;
  font-size: 12px;
  text-align: center;
}
.pass-front canvas {
  display: block;
  image-rendering: pixelated;
}
.pass-front > p {
  margin: auto 0;
  text-align: center;
}
.pass-back {
  padding-left: 16px;
  border-radius: 12px;
  background: #fff;
}
.pass-back > div {
  padding: 10px 16px 10px 0;
  overflow-wrap: anywhere;
}
.pass-back > div + div {
  border-top: 1px solid #eee;
}
.pass-back dt {
  margin-bottom: 2px;
  color: #666;
  font-size: 13px;
}
.pass-link {
  color: #1565c0;
}
.pass-notification {
  display: flex;
  gap: 10px;
  align-items: center;
  padding: 10px;
  border-radius: 16px;
  background: #fff;
  font-size: 14px;
}
.pass-notification img {
  width: 32px;
  border-radius: 8px;
}
.pass-actions {
  display: flex;
  gap: 8px;
  justify-content: center;
  padding: 8px 16px 32px;
}
.pass-actions button {
  flex: 1;
  max-width: 175px;
  height: 48px;
  border: 0;
  border-radius: 14px;
  background: #fff;
  font-weight: 500;
  cursor: pointer;
}
.pass-actions .pass-confirm {
  background: #000;
  color: #fff;
}
