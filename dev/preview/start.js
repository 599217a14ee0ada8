// On a desktop the app runs in a phone-sized iframe, so that its window
// dimensions, sheets and dialogs are those of a phone.
const DESKTOP_MEDIA_QUERY = '(min-width: 600px) and (pointer: fine)';

if (window === window.top && window.matchMedia(DESKTOP_MEDIA_QUERY).matches) {
  const frame = document.createElement('iframe');
  frame.title = document.title;
  frame.src = window.location.href;
  document.body.classList.add('phone-frame');
  document.getElementById('root').append(frame);
} else {
  import('./main');
}
