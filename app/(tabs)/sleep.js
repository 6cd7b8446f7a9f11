import SleepScreen from "@/components/Sleep/SleepScreen";

export default function Route() {
    return <SleepScreen />;
}
