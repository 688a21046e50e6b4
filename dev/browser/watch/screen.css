.page {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 5px;
  padding: 0 4px 26px;
  overflow-y: auto;
  scroll-padding: 50px 0 26px;
}
/* A page that another lies over keeps its scroll position. */
.page[hidden] {
  visibility: hidden;
}
.page > * {
  flex: none;
}
.page h1,
.page p {
  margin: 0;
  font: inherit;
}

header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: end;
  gap: 8px;
  height: 44px;
  padding: 0 20px 2px 12px;
  background: linear-gradient(#000 70%, #000c);
}
header button {
  display: grid;
  flex: none;
  place-items: center;
  width: 30px;
  height: 30px;
  border-radius: 50%;
  background: #222d3c;
}
.page header h1 {
  margin-left: auto;
  overflow: hidden;
  color: #ff7a3d;
  font: 15px/18px Inter-Bold;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.heading {
  display: grid;
  justify-items: center;
  gap: 3px;
  padding: 0 6px 5px;
  text-align: center;
  overflow-wrap: anywhere;
}
.heading h1 {
  font: 16px/1.2 Inter-Bold;
}
.heading p {
  color: #b6c0d1;
  font-size: 12px;
  white-space: pre-line;
}
.sign {
  display: grid;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 15%, transparent);
  color: #ff7a3d;
}
.sign.success {
  color: #46d369;
}
.sign.warning {
  color: #f5c518;
}
.sign.error {
  color: #f87171;
}

.tile {
  display: grid;
  grid-template: 'symbols title' 'symbols detail' 'symbols progress' / auto minmax(0, 1fr);
  align-content: center;
  min-height: 44px;
  padding: 7px 10px;
  border-radius: 12px;
  background: #1c2531;
  text-align: left;
}
.tile:active {
  opacity: 0.75;
  scale: 0.97;
}
.tile b {
  grid-area: title;
  font: 15px/1.2 Inter-SemiBold;
  overflow-wrap: anywhere;
}
.tile small {
  grid-area: detail;
  color: #b6c0d1;
  font-size: 12px;
}
.tile.record {
  background: #e50914;
}
.tile.selected {
  background: rgb(255 122 61 / 18%);
  color: #ff7a3d;
}
.tile.main {
  display: block;
  background: #ff7a3d;
  color: #0c1118;
  font: 15px Inter-Bold;
  text-align: center;
}
.symbols {
  display: flex;
  grid-area: symbols;
  align-self: center;
  align-items: center;
  gap: 3px;
  margin-right: 8px;
  font-size: 19px;
}
.symbols i {
  display: flex;
}

.tile.channel,
.tile.program {
  background: #141a23;
}
.channel b,
.channel small {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.channel .symbols,
.channel img {
  justify-content: center;
  width: 24px;
  height: 24px;
  border-radius: 6px;
  background: #1c2531;
  font: 13px Inter-Bold;
}
.tile.program {
  grid-template: 'detail symbols' 'title title' 'progress progress' / minmax(0, 1fr) auto;
}
.program b {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.program .symbols {
  margin: 0;
  color: #ff7a3d;
  font-size: 12px;
}
.program [data-symbol='record'] {
  color: #e50914;
}

progress {
  grid-area: progress;
  width: 100%;
  height: 3px;
  margin-top: 4px;
  overflow: hidden;
  border-radius: 2px;
  appearance: none;
}
::-webkit-progress-bar {
  background: rgb(170 189 214 / 26%);
}
::-webkit-progress-value {
  background: #ff7a3d;
}

.waiting {
  width: 26px;
  height: 26px;
  margin: auto;
  border: 3px solid #222d3c;
  border-top-color: #ff7a3d;
  border-radius: 50%;
  animation: turn 0.8s linear infinite;
}
@keyframes turn {
  to {
    rotate: 1turn;
  }
}
