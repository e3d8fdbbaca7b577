import { router } from 'expo-router';
import { RoleGate } from '@/components/access/RoleGate';
import { Routes } from '@/components/layout/Routes';

export default function SettingsLayout() {
  return (
    <RoleGate role="owner" onBack={() => router.dismissTo('/')}>
      <Routes />
    </RoleGate>
  );
}
