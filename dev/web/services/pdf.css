.pdf-pages {
  flex: 1 1 0;
  overflow-y: auto;
  padding: 12px 12px 0;
  background: #f3f3f3;
}
.pdf-pages canvas {
  display: block;
  width: 100%;
  margin-bottom: 12px;
  background: white;
  box-shadow: 0 1px 4px rgb(0 0 0 / 15%);
}
