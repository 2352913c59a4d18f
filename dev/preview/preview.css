@import './phone.css';
@import './panels/panels.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #e2e8f0;
  color: #0f172a;
  font-size: 14px;
  line-height: 20px;
}

/* Inter stands in for the phones' system fonts. Icons keep their inline font family. */
body,
body [dir],
body button,
body input[class],
.panels :is(input, select, textarea) {
  font-family: 'Inter Variable', sans-serif;
}

/* React Navigation sets the tab labels' font family inline. */
.phone [role='tab'] [dir]:not([style*='MaterialDesignIcons']) {
  font-family: 'Inter Variable', sans-serif !important;
}
