const PHONE_MAX_SHORT_SIDE_PX = 500;
const FRAME_MIN_WIDTH_PX = 700;

const root = document.getElementById('root') as HTMLElement;
const isPhoneSized =
  innerWidth < FRAME_MIN_WIDTH_PX || innerHeight < PHONE_MAX_SHORT_SIDE_PX;

// "?app" shows the app alone at any size. The frame's iframe loads it that way.
if (isPhoneSized || new URLSearchParams(location.search).has('app')) {
  import('./preview/mountApp').then(({mountApp}) => mountApp(root));
} else {
  import('./preview/mountFrame').then(({mountFrame}) => mountFrame(root));
}
