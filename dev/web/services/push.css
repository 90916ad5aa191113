/* Narrow enough to leave a header's buttons within reach. */
.push-banner {
  position: fixed;
  top: calc(var(--top-inset) + 6px);
  left: 50%;
  z-index: 10001;
  width: min(100% - 144px, 360px);
  padding: 8px 16px;
  transform: translateX(-50%);
  border: 0;
  border-radius: 20px;
  background: #2b1d16;
  box-shadow: 0 6px 20px rgb(20 12 8 / 30%);
  color: #fff;
  font-size: 13px;
  line-height: 17px;
  text-align: left;
  cursor: pointer;
}
.push-banner::before,
.push-banner::after {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.push-banner::before {
  content: attr(data-title);
  font-weight: 700;
}
.push-banner::after {
  content: attr(data-body);
}
