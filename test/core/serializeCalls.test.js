import {serializeCalls} from '../../data/serializeCalls';

test('calls made before a run starts share it', async () => {
  const task = jest.fn().mockResolvedValue('result');
  const run = serializeCalls(task);

  expect(await Promise.all([run(), run()])).toEqual(['result', 'result']);
  expect(task).toHaveBeenCalledTimes(1);
});

test('a call made during a run starts another one after it', async () => {
  const events = [];
  const run = serializeCalls(async () => {
    events.push('start');
    await Promise.resolve();
    events.push('end');
  });
  run();
  await Promise.resolve();

  await run();

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
