import NightScreen from "@/components/Night/NightScreen";

export default function Route() {
    return <NightScreen />;
}
