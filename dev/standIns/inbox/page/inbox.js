const POLL_MS = 1000;
const ROWS_SHOWN = 200;

const describe = {
  mail: ({ to, subject, text = '', html }) => ({
    to,
    title: subject,
    preview: text,
    text,
    html,
    code: /code/i.test(subject) ? text.match(/\b\d{6}\b/)?.[0] : undefined,
  }),
  pushes: ({ userId, payload = {} }) => ({
    to: userId,
    title: payload.title,
    preview: payload.body,
    text: JSON.stringify(payload, null, 2),
  }),
};

const trays = { mail: [], pushes: [] };
const view = { tray: 'mail', chosen: null, shown: null };

const byId = (id) => document.getElementById(id);
const tabs = document.querySelectorAll('[data-tray]');
const timeOf = ({ sentAt }) => new Date(sentAt).toLocaleTimeString([], { timeStyle: 'short' });

function drawRow(item, isOpen) {
  const row = byId('row').content.cloneNode(true);
  const texts = { b: item.to, time: timeOf(item), span: item.title, small: item.preview };
  for (const [tag, text] of Object.entries(texts)) row.querySelector(tag).textContent = text;
  const button = row.querySelector('button');
  button.ariaCurrent = String(isOpen);
  button.addEventListener('click', () => show({ chosen: item }));
  return row;
}

function drawReader(item) {
  byId('empty').hidden = Boolean(item);
  byId('reader').hidden = !item;
  if (!item || item === view.shown) return;
  view.shown = item;
  byId('title').textContent = item.title;
  byId('details').textContent = `To ${item.to} at ${timeOf(item)}`;
  byId('code').textContent = item.code;
  byId('text').textContent = item.text;
  byId('text').hidden = Boolean(item.html);
  byId('html').hidden = !item.html;
  byId('html').srcdoc = `${item.html ?? ''}<base target="_blank">`;
}

function show(changes) {
  Object.assign(view, changes);
  const search = byId('search').value.trim().toLowerCase();
  const items = trays[view.tray]
    .filter(({ to, title }) => `${to} ${title}`.toLowerCase().includes(search))
    .slice(0, ROWS_SHOWN);
  const open = items.includes(view.chosen) ? view.chosen : items[0];

  for (const tab of tabs) {
    tab.ariaPressed = String(tab.dataset.tray === view.tray);
    tab.querySelector('span').textContent = trays[tab.dataset.tray].length || '';
  }
  byId('list').replaceChildren(...items.map((item) => drawRow(item, item === open)));
  drawReader(open);
}

async function collect(name) {
  const response = await fetch(`${name}?after=${trays[name][0]?.seq ?? 0}`);
  const arrivals = (await response.json())[name];
  for (const item of arrivals) trays[name].unshift({ ...item, ...describe[name](item) });
  if (arrivals.length > 0) show();
}

async function poll() {
  const status = await Promise.all(Object.keys(trays).map(collect)).then(
    () => 'What the local server sent. Nothing leaves this computer.',
    () => 'Lapel has stopped. Start it with npm run dev.',
  );
  if (byId('status').textContent !== status) byId('status').textContent = status;
  setTimeout(poll, POLL_MS);
}

for (const tab of tabs) tab.addEventListener('click', () => show({ tray: tab.dataset.tray }));
byId('search').addEventListener('input', () => show());
show();
poll();
