.notifications {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 8px;
  overflow-y: auto;
}
.notifications > button {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #f1f5f9;
  color: #0f172a;
  font: inherit;
  font-size: 15px;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}
.notifications small {
  color: #55657b;
}
.notifications > [data-channel='critical'] small {
  color: #b91c1c;
  font-weight: 600;
}
