import './base.css';

const MAX_PHONE_WIDTH_PIXELS = 500;

// A wide window shows the control panel, whose iframe loads this page again at the size of a phone.
if (window.innerWidth <= MAX_PHONE_WIDTH_PIXELS) {
  import('./phone/startPhone').then(({startPhone}) => startPhone());
} else {
  import('./panel/startPanel').then(({startPanel}) => startPanel());
}
