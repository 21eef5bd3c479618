const frame = document.querySelector('iframe');
const form = document.querySelector('form');
const controls = [...form.querySelectorAll('[name]')];

// The app reads this when it starts, so the panel's values survive a restart.
window.previewOptions = {deviceState: {}};

function getValueProperty(control) {
  return control.type === 'checkbox' ? 'checked' : 'value';
}

function getPreview() {
  return frame.contentWindow.preview;
}

function createNotificationButton({id, timestamp}) {
  return Object.assign(document.createElement('button'), {
    type: 'button',
    textContent: `Tap reminder of ${new Date(timestamp).toLocaleString()}`,
    onclick: () => getPreview().services.notifications.pressNotification(id),
  });
}

function renderDeviceState(state) {
  for (const control of controls) {
    control[getValueProperty(control)] = state[control.name];
  }
  document
    .getElementById('notifications')
    .replaceChildren(...state.notifications.map(createNotificationButton));
}

async function startPanel() {
  const response = await fetch('/dev/options');
  const {samples, scenarios, modelDescription} = await response.json();
  form.sampleId.append(...samples.map(({id, label}) => new Option(label, id)));
  form.scenario.append(...scenarios.map(scenario => new Option(scenario)));
  document.getElementById('model-description').textContent = modelDescription;
  frame.onload = () => {
    const {device} = getPreview();
    renderDeviceState(device.getState());
    device.subscribe(renderDeviceState);
  };
  frame.src = '/app.html';
}

const ACTIONS_BY_BUTTON_ID = {
  'share-file': () => getPreview().services.shareReceiver.chooseAndShareFile(),
  'share-file-cold': () =>
    getPreview().services.shareReceiver.chooseAndShareFile({isColdStart: true}),
  'restart-app': () => frame.contentWindow.location.reload(),
  'seed-samples': () => getPreview().seedHistory(),
  'seed-large-history': () => getPreview().seedHistory(10000),
};

for (const [buttonId, action] of Object.entries(ACTIONS_BY_BUTTON_ID)) {
  document.getElementById(buttonId).onclick = action;
}

form.onchange = ({target}) => {
  const {deviceState} = window.previewOptions;
  deviceState[target.name] = target[getValueProperty(target)];
  getPreview().device.setState(deviceState);
};

startPanel();
