.camera {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  container-type: size;
}
.camera[data-torch='true'] {
  background: radial-gradient(circle, #334155, transparent 60%);
}
.camera > * {
  width: min(228px, 31cqh);
  max-height: min(228px, 31cqh);
}
.camera > img {
  border-radius: 8px;
  transform: rotate(-4deg) scale(0.88);
}
.camera-inbox {
  display: grid;
  grid-template-columns: 100%;
  gap: 6px;
  overflow-y: auto;
  color: #cbd5e1;
  font-size: 12px;
}
.camera-inbox p {
  margin: 0;
  text-align: center;
}
.camera-inbox button {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px;
  border: 0;
  border-radius: 10px;
  background: #1e293b;
  color: #fff;
  font-size: 12px;
  cursor: pointer;
}
.camera-inbox img {
  width: 36px;
  border-radius: 5px;
}
.camera-inbox span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
