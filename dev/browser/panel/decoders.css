.televisions {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 8px;
}

.television {
  display: grid;
  grid-template-columns: 100%;
  gap: 4px;
  text-align: center;

  span {
    display: block;
    max-width: 100%;
    overflow: hidden;
    font-size: 11px;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .picture {
    position: relative;
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: 2px;
    height: 60px;
    border: 3px solid var(--raised);
    border-radius: 6px;
    background: #000;
    color: var(--muted);
  }
  .picture[data-on='true'] {
    background: radial-gradient(circle at 50% 30%, #2b3d5c, #0a111d);
    color: #fff;
  }
  img {
    width: 28px;
    height: 28px;
    border-radius: 6px;
  }
  b {
    position: absolute;
    top: 3px;
    right: 3px;
    padding: 0 3px;
    border-radius: 3px;
    background: #e50914;
    box-shadow: 0 0 8px #e50914;
    font: 8px/13px Inter-Bold;
  }
}
