.system-dialog,
.system-banner {
  border: 0;
  border-radius: 18px;
  background: #2c2c30;
  box-shadow: 0 10px 30px rgb(0 0 0 / 55%);
  color: #fff;
  font: 13px/1.35 Inter-Regular;
}
.system-dialog button,
.system-banner button {
  min-width: 44px;
  min-height: 46px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.system-dialog {
  width: 274px;
  padding: 0;
  text-align: center;
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
.system-dialog form {
  display: flex;
  flex-wrap: wrap;
}
.system-dialog h2 {
  width: 100%;
  margin: 20px 20px 14px;
  font: 16px/1.3 Inter-SemiBold;
}
.system-dialog p {
  margin: -8px 20px 18px;
}
.system-dialog label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 46px;
  padding: 0 18px;
  border-top: 1px solid #48484e;
  font-size: 15px;
}
.system-dialog input {
  width: 20px;
  height: 20px;
  accent-color: #7db0ff;
}
.system-dialog button {
  flex: 1;
  box-shadow:
    -1px -1px #48484e,
    0 -1px #48484e;
  color: #7db0ff;
  font: 16px Inter-Medium;
  outline-offset: -4px;
}

.system-banners {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 6px;
}
.system-banner {
  display: flex;
}
.system-banner b {
  display: block;
  font: 14px/1.35 Inter-SemiBold;
}
.system-banner button:first-child {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  padding: 12px 0 12px 14px;
  text-align: left;
}
.system-banner svg {
  flex: none;
}
.system-banner button:last-child {
  font-size: 20px;
}
