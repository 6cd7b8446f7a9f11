import OnboardingScreen from "@/components/Onboarding/OnboardingScreen";

export default function Route() {
    return <OnboardingScreen />;
}
