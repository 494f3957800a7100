.workbench {
  display: flex;
  flex: 1;
  background: #1b1c20;
}
.device {
  flex: none;
  margin: auto;
  padding: 22px 10px;
  border: 2px solid #3a3b42;
  border-radius: 40px;
  background: #000;
  box-shadow: 0 24px 80px rgb(0 0 0 / 60%);
}
.device iframe {
  display: block;
  border: 0;
  transform-origin: 0 0;
}
.panel {
  display: flex;
  width: 240px;
  flex: none;
  flex-direction: column;
  gap: 10px;
  padding: 24px;
  border-left: 1px solid #3a3b42;
  background: #15161b;
  overflow-y: auto;
  font-size: 14px;
}
.panel h1 {
  margin: 0;
  font: 24px Nunito-BlackItalic;
}
.panel h2 {
  margin: 10px 0 0;
  color: #f1d48d;
  font: 13px Nunito-ExtraBold;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.panel button,
.panel select {
  padding: 8px 10px;
  border: 1px solid #3a3b42;
  border-radius: 10px;
  background: #101114;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel select {
  width: 124px;
}
.panel button:hover,
.panel select:hover {
  border-color: #6b6d78;
}
.panel [role='alert'] {
  margin: 0;
  color: #ffb4b8;
}
