import AboutScreen from "@/components/About/AboutScreen";

export default function Route() {
    return <AboutScreen />;
}
