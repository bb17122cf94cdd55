import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Chart } from './Chart';

const optionOf = (name) => ({
  xAxis: { type: 'category', data: [name] },
  yAxis: { type: 'value' },
  series: { type: 'bar', data: [3], itemStyle: { color: '#123456' } },
});
const drawn = () => JSON.stringify(screen.toJSON());
const PATIENTLY = { timeout: 120_000 };

test("ECharts draws with the phone's SVG, and again when the option changes", async () => {
  render(<Chart option={optionOf('January')} height={200} label="One bar" />);
  const layout = { width: 300, height: 200 };
  fireEvent(screen.getByLabelText('One bar'), 'layout', { nativeEvent: { layout } });
  await waitFor(() => expect(drawn()).toMatch(/RNSVGPath.*January/), PATIENTLY);

  screen.rerender(<Chart option={optionOf('February')} height={200} label="One bar" />);
  await waitFor(() => expect(drawn()).toMatch(/RNSVGPath.*February/), PATIENTLY);
  expect(drawn()).not.toContain('January');
});
