.ticket-select {
  width: 100%;
  padding: 7px 9px;
  border: 1px solid #ddd;
  border-radius: 10px;
  background: #fff;
}
.printed-badge {
  width: 60%;
  margin: 4px auto 0;
  border: 1px solid #ddd;
  border-radius: 8px;
}
