#desk {
  --panel: #0b0f15;
  --tile: #141a23;
  --raised: #222d3c;
  --soft: #e7ecf4;
  --muted: #8d9aaf;
  --ember: #ff7a3d;
  --error: #f87171;
  --outline: rgb(170 189 214 / 16%);

  display: grid;
  grid-template: 100% / minmax(0, 1fr) 392px;
  height: 100%;
  color: var(--soft);
  font:
    13px / 1.45 Inter-Medium,
    sans-serif;
}

.stage {
  position: relative;
  overflow: clip;
  background:
    radial-gradient(60% 42% at 50% 104%, rgb(255 122 61 / 42%), transparent),
    radial-gradient(95% 75% at 50% 104%, rgb(240 69 107 / 22%), transparent),
    linear-gradient(#05070c, #0d1020);
}

#desk .rotate {
  position: absolute;
  top: 20px;
  right: 20px;
}

.devices {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  display: flex;
  align-items: center;
  gap: 36px;
  width: max-content;

  .watch {
    width: 260px;
    height: 412px;
    border: 0;
  }
}

.frame {
  position: relative;
  padding: 3px;
  border-radius: 60px;
  background: linear-gradient(160deg, #6c7689, #232a36 22%, #1a1f29 70%, #b5694a);
  box-shadow: 0 30px 80px rgb(0 0 0 / 60%);

  /* The side button. */
  &::before {
    content: '';
    position: absolute;
    inset: 24% -3px 65% 100%;
    border-radius: 2px;
    background: #39424f;
  }
}

.glass {
  position: relative;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  padding-bottom: 22px;
  border: 9px solid #000;
  border-radius: 57px;
  background: linear-gradient(#040507 50%, var(--panel) 0);

  iframe {
    width: 390px;
    height: 776px;
    border: 0;
  }

  /* The camera and the home bar. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    border-radius: 9px;
  }
  &::before {
    inset: 14px auto auto calc(50% - 9px);
    width: 18px;
    height: 18px;
    background: radial-gradient(circle at 42% 40%, #27365c 10%, #0a0d16 40%, #161a22);
  }
  &::after {
    inset: auto calc(50% - 62px) 8px;
    height: 4px;
    background: rgb(255 255 255 / 70%);
    pointer-events: none;
  }
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 7px;
  height: 46px;
  padding: 0 30px 0 36px;
  color: #fff;

  time {
    flex: 1;
    font: 15px Inter-SemiBold;
  }
}

.frame[data-landscape='true'] {
  &::before {
    inset: -3px 65% 100% 24%;
  }
  .glass {
    padding: 0 40px;
    background: #000;

    &::before {
      inset: calc(50% - 9px) auto auto 12px;
    }
  }
  .status-bar {
    display: none;
  }
  iframe {
    width: 764px;
    height: 390px;
  }
}
