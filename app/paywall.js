import PaywallScreen from "@/components/Paywall/PaywallScreen";

export default function Route() {
    return <PaywallScreen />;
}
