// An independent statement of the training rules. It imports nothing from the app.

const RATING_STEPS = { easy: 6, good: 3, hard: -2 };
const DAY_MS = 86_400_000;

/** `numerator / denominator` with halves rounded up, in integer arithmetic. */
const divideRounded = (numerator, denominator) =>
  Number((2n * BigInt(numerator) + BigInt(denominator)) / (2n * BigInt(denominator)));

const addDay = date => new Date(Date.parse(date) + DAY_MS).toISOString().slice(0, 10);

export function createModel({ method, unit, baseline }) {
  return {
    method,
    unit,
    baseline,
    load: 100,
    index: 0,
    block: 1,
    lastDate: '',
    sessions: [],
    baselines: [baseline],
  };
}

export function listModelTargets({ method, baseline, load, index }) {
  if (index === 6) return [baseline];
  const scaledBaseline = baseline * load;
  const peak = divideRounded(scaledBaseline * 7, 1000);
  const targets =
    method === 'SURGE'
      ? [4, 6, 3, 8, 3, 10, 6, 3, 4].map(tenths => divideRounded(peak * tenths, 10))
      : [
          ...[60, 52, 44, 36].map(percent => divideRounded(scaledBaseline * percent, 10_000)),
          Math.floor((scaledBaseline * 28) / 10_000),
        ];
  return targets.map(target => Math.max(1, target));
}

/** The next Monday, Wednesday or Friday on which the activity is due. */
export function getModelDueDate(model, today) {
  let date = model.lastDate >= today ? addDay(today) : today;
  while (![1, 3, 5].includes(new Date(date).getUTCDay())) date = addDay(date);
  return date;
}

export function recordModelQuit(model, date, actuals) {
  if (actuals.length > 0) model.sessions.push({ date, status: 'abandoned', actuals });
}

export function recordModelCompletion(model, date, actuals, rating) {
  model.sessions.push({ date, status: 'done', actuals });
  if (date > model.lastDate) model.lastDate = date;
  if (model.index < 6) {
    model.index += 1;
    model.load = Math.min(150, Math.max(80, model.load + RATING_STEPS[rating]));
    return;
  }
  Object.assign(model, { baseline: actuals[0], load: 100, index: 0, block: model.block + 1 });
  model.baselines.push(actuals[0]);
}
