.panel samp {
  color: #fff;
  font: inherit;
  user-select: all;
}

.logins {
  border-collapse: collapse;

  :is(th, td) {
    padding: 2px 0;
    font-weight: inherit;
    text-align: left;
  }
}

.panel .mail {
  padding: 8px 10px;
  border-radius: 8px;
  background: var(--tile);

  summary {
    cursor: pointer;
  }
  samp {
    color: var(--ember);
    font: 15px Inter-Bold;
  }
  p {
    margin-top: 8px;
    white-space: pre-line;
  }
}
