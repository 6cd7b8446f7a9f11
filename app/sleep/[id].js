import NightDetailScreen from "@/components/NightDetail/NightDetailScreen";

export default function Route() {
    return <NightDetailScreen />;
}
