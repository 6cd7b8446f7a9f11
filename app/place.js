import PlaceScreen from "@/components/Place/PlaceScreen";

export default function Route() {
    return <PlaceScreen />;
}
