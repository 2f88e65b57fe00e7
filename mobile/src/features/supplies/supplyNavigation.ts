import { router } from 'expo-router';

export function openSupplies(): void {
  router.push('/supplies');
}

export function openSupplyDetail(supplyId: string): void {
  router.push(`/supplies/${supplyId}`);
}

export function openNewSupplyForm(compoundId?: string): void {
  router.push({ pathname: '/supplies/new', params: compoundId ? { compoundId } : {} });
}
