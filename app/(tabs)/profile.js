import ProfileScreen from "@/components/Profile/ProfileScreen";

export default function Route() {
    return <ProfileScreen />;
}
