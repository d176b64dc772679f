// Runs before the app, and apart from it, since a browser that is too old cannot even read the app's script.
(function () {
  function succeeds(attempt) {
    try {
      return Boolean(attempt());
    } catch (error) {
      return !error;
    }
  }

  // The database needs synchronous file handles, which only a worker can see. Each of these came in the same release.
  const isRecent = succeeds(function () {
    const isChrome108 = CSS.supports('height', '1dvh');
    const isSafari164 = new RegExp('(?<=a)');
    const isFirefox111 = navigator.storage.getDirectory;
    return isChrome108 && isSafari164 && isFirefox111 && WebAssembly;
  });

  const mayStore = succeeds(function () {
    return localStorage && sessionStorage;
  });

  function findObstacle() {
    if (window.isSecureContext === false)
      return 'This app needs HTTPS to store your data in a browser. Open it at an https:// address, or at localhost on the computer that runs it.';
    if (!isRecent)
      return 'This browser is too old to store your data. The app needs Safari or iOS 16.4, Chrome or Edge 108, Firefox 111, or later. Update the browser, or open this address in another one. On an iPhone in Lockdown Mode, switch that off for this site.';
    if (!mayStore) return 'This browser blocks cookies and site data. Allow them for this site, then reload the page.';
    return null;
  }

  const obstacle = findObstacle();
  if (!obstacle) return;
  const notice = document.createElement('main');
  notice.appendChild(document.createElement('h1')).textContent = 'The app cannot open';
  notice.appendChild(document.createElement('p')).textContent = obstacle;
  document.body.className = 'blocked';
  document.body.appendChild(notice);
})();
