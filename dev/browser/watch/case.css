:root {
  color-scheme: dark;
}
* {
  box-sizing: border-box;
  scrollbar-width: none;
}
body {
  margin: 0;
  color: #fff;
  font:
    13px/1.25 Inter-Medium,
    sans-serif;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}
#watch {
  display: grid;
  place-content: center;
  justify-items: center;
  min-height: 100vh;
}
button {
  padding: 0;
  border: 0;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid #ff9a66;
  outline-offset: -2px;
}

.strap {
  padding: 44px 12px;
  background: linear-gradient(transparent, #b8501f 9%, #5c2409 13% 87%, #b8501f 91%, transparent)
    center / 142px 100% no-repeat;
}

.case {
  position: relative;
  padding: 10px;
  border: 4px solid transparent;
  border-radius: 58px;
  background:
    linear-gradient(#000, #000) padding-box,
    linear-gradient(145deg, #6b7686, #1c2531 35%, #141a23 65%, #4a5463) border-box;
  box-shadow: 0 6px 12px rgb(0 0 0 / 45%);
}

.crown {
  position: absolute;
  top: 62px;
  right: -13px;
  width: 10px;
  height: 40px;
  border-radius: 2px 5px 5px 2px;
  background: repeating-linear-gradient(#5a6576 0 2px, #222d3c 2px 4px);
}

.screen {
  position: relative;
  width: 208px;
  height: 248px;
  overflow: hidden;
  border-radius: 44px;
}
.screen > time {
  position: absolute;
  top: 9px;
  right: 24px;
  z-index: 2;
  font-family: Inter-SemiBold;
}

.dial {
  display: flex;
  flex-direction: column;
  padding: 26px 12px 20px;
  background: radial-gradient(120% 70% at 50% 112%, #ff7a3d, #f0456b55 45%, transparent 80%);
}
.dial > small {
  color: #ff9a66;
  font-family: Inter-Bold;
  font-size: 13px;
  text-align: center;
  text-transform: uppercase;
}
.dial > time {
  position: static;
  flex: 1;
  font: 58px/1.05 SpaceGrotesk-Bold;
  letter-spacing: -2px;
  text-align: center;
}

.range {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 16px 0 12px;
  border-radius: 22px;
  background: #141a23;
  color: #b6c0d1;
  cursor: pointer;
}
.range input {
  width: 36px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  background: radial-gradient(circle, #fff 7.5px, transparent 8px) left / 20px no-repeat #3a4658;
  appearance: none;
  cursor: inherit;
  transition: background 0.15s;
}
.range input:checked {
  background-color: #ff7a3d;
  background-position: right;
}
