import { fireEvent, render, screen } from "@testing-library/react-native";

import Touchable from "@/components/Shared/Touchable";

let start = 0;

test.each([
    ["at once on what was uncovered is dropped", "beneath", 150, 104, 1],
    ["at once on the same control counts", "top", 150, 104, 2],
    ["at once somewhere else counts", "beneath", 150, 150, 2],
    ["a moment later counts", "beneath", 600, 100, 2],
    ["from a screen reader counts", "beneath", 150, undefined, 2]
])("a second tap %s", (_, target, delay, pageX, presses) => {
    const onPress = jest.fn();
    render(
        <>
            <Touchable testID="top" onPress={onPress} />
            <Touchable testID="beneath" onPress={onPress} />
        </>
    );
    const tap = (id, touch) =>
        fireEvent.press(screen.getByTestId(id), {
            nativeEvent: { pageY: 700, ...touch }
        });

    start += 10_000;
    tap("top", { timestamp: start, pageX: 100 });
    tap(target, { timestamp: start + delay, pageX });
    expect(onPress).toHaveBeenCalledTimes(presses);
});
